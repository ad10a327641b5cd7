from shiftline.core.database import db
from tests.approvals.builders import get_request, submit_request
from tests.support.builders import create_employee


def transfer_team(browser, supervisor, successor):
    values = {"supervisor_account": successor.account}
    page = browser.post(f"/employees/{supervisor.id}/transfer-team", values)
    db.session.expire_all()
    return page


def test_every_direct_report_moves(browser, company, employee, supervisor, planner):
    colleague = create_employee(company, supervisor=supervisor)

    transfer_team(browser, supervisor, planner)

    assert [employee.supervisor, colleague.supervisor] == [planner, planner]


def test_pending_requests_move_with_the_team(browser, employee_client, supervisor, planner):
    request = submit_request(employee_client)

    transfer_team(browser, supervisor, planner)

    assert get_request(employee_client, request)["approver"]["id"] == str(planner.id)


def test_successor_from_the_team_moves_up_one_level(browser, admin, employee, supervisor):
    supervisor.supervisor = admin

    transfer_team(browser, supervisor, employee)

    assert employee.supervisor == admin


def test_successor_below_a_team_member_is_refused(browser, company, employee, supervisor):
    page = transfer_team(browser, supervisor, create_employee(company, supervisor=employee))

    assert page.errors == ["These people would report to each other in a circle."]


def test_deactivated_successor_is_refused(browser, company, employee, supervisor):
    page = transfer_team(browser, supervisor, create_employee(company, active=False))

    assert page.errors == ["This supervisor is deactivated."]


def test_each_move_is_audited(browser, employee, supervisor, planner):
    transfer_team(browser, supervisor, planner)

    [row] = browser.get("/audit").rows
    assert row.endswith(f"Supervisor {supervisor.account} {planner.account}")


def test_deactivated_supervisors_page_asks_for_a_successor(browser, employee, supervisor):
    page = browser.post(f"/employees/{supervisor.id}/deactivate")

    assert page.list_texts(".notice")[-1].startswith("These people still report")
