from io import BytesIO

from PIL import Image


def test_template_can_be_duplicated(browser):
    page = browser.submit("/templates/new", name="Packing list")

    assert browser.post(f"{page.path}/duplicate").list_texts("h1") == ["Packing list (copy)"]


def test_template_edit_reaches_the_api(browser, employee_client):
    page = browser.submit("/templates/new", name="Packing list")

    browser.submit(page.path, bw_threshold="99")

    assert employee_client.get("/print-templates").json["items"][0]["bwThreshold"] == 99


def test_layout_error_is_shown_under_the_editor_with_its_path(browser):
    layout = browser.get("/templates/new").document.select_one("#body").text

    page = browser.submit(
        "/templates/new", name="List", body=layout.replace("{customer}", "{client}")
    )

    [message] = page.list_texts("#body-help .field-error")
    assert message.startswith("header.")
    assert message.endswith("This document has no field “client” here.")


def test_invalid_json_names_its_line(browser):
    page = browser.submit("/templates/new", name="List", body='{\n"margins": }')

    assert "line 2" in page.list_texts("#body-help .field-error")[0]


def test_editor_lists_the_fields(browser):
    assert "{customer}" in browser.get("/templates/new").list_texts(".placeholders button")


def test_uploaded_logo_is_served(browser):
    image = BytesIO()
    Image.new("RGB", (40, 20)).save(image, "PNG")

    browser.post("/templates/logo", {"file": (BytesIO(image.getvalue()), "logo.png")})

    assert Image.open(BytesIO(browser.client.get("/admin/templates/logo").data)).size == (40, 20)


def test_logo_must_be_an_image(browser):
    page = browser.post("/templates/logo", {"file": (BytesIO(b"<svg/>"), "logo.png")})

    assert page.errors == ["Choose a PNG or JPEG picture of at most 25 megapixels."]
