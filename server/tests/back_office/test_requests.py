from tests.approvals.builders import get_request, submit_request


def test_list_has_a_reassignment_form_for_a_pending_request(browser, employee_client):
    request = submit_request(employee_client)

    [form] = browser.get("/requests").document.select("tbody form")

    assert form["action"] == f"/admin/requests/{request['id']}/reassign"


def test_pending_request_can_be_reassigned(browser, employee_client, planner):
    request = submit_request(employee_client)

    browser.post(f"/requests/{request['id']}/reassign", {"approver_account": planner.account})

    assert get_request(employee_client, request)["approver"]["id"] == str(planner.id)


def test_request_cannot_be_reassigned_to_its_requester(browser, employee, employee_client):
    request = submit_request(employee_client)

    page = browser.post(
        f"/requests/{request['id']}/reassign", {"approver_account": employee.account}
    )

    assert page.errors == ["Choose an active employee other than the requester."]


def test_approver_can_be_given_by_name(browser, employee_client, planner):
    request = submit_request(employee_client)

    browser.post(f"/requests/{request['id']}/reassign", {"approver_account": planner.display_name})

    assert get_request(employee_client, request)["approver"]["id"] == str(planner.id)
