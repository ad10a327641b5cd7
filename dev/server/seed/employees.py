from dataclasses import dataclass, field
from datetime import timedelta

from seed.accounts import get_dev_password_hash
from seed.context import SeedContext
from shiftline.core.database import db
from shiftline.employees.models import Employee, Role


@dataclass(frozen=True)
class Team:
    department: str
    shift_name: str
    leader: str
    members: list[str] = field(default_factory=list)
    leader_role: Role = Role.SUPERVISOR
    member_role: Role = Role.EMPLOYEE


# The first team's leader supervises the other leaders.
NORTH_TEAMS = [
    Team("Administration", "Day shift", "Grace Wu", ["Irene Kuo"], leader_role=Role.ADMIN),
    Team("Planning", "Day shift", "Jun Huang", ["Kevin Hsu"], Role.PLANNER, Role.PLANNER),
    Team(
        "Assembly",
        "Day shift",
        "Mei Lin",
        ["Wei Chen", "Yu-Ting Chang", "Chia-Hao Lee", "Shu-Fen Wang", "Maria Santos", "Kai Liu"],
    ),
    Team(
        "Machining",
        "Morning shift",
        "Chih-Ming Yang",
        [
            "Po-Yu Cheng",
            "Hsin-Yi Hsieh",
            "Budi Santoso",
            "Tzu-Han Hung",
            "Jose Reyes",
            "Wen-Chieh Chiu",
            "Ya-Wen Tseng",
            "Somchai Boonmee",
            "Kuan-Lin Liao",
        ],
    ),
    Team(
        "Moulding",
        "Evening shift",
        "Li-Hua Chou",
        [
            "Cheng-En Lai",
            "Siti Rahayu",
            "Pei-Shan Yeh",
            "Minh Tran",
            "Tsung-Han Su",
            "Angela Cruz",
            "Yi-Chun Chuang",
            "Chun-Hung Lu",
        ],
    ),
    Team(
        "Finishing",
        "Night shift",
        "Hao Tsai",
        [
            "Linh Nguyen",
            "Chien-Yu Chiang",
            "Agus Wijaya",
            "Hui-Ju Ho",
            "Ming-Che Hsiao",
            "Paolo Garcia",
            "Sheng-Wei Lo",
            "Thu Pham",
            "Yen-Ting Kao",
        ],
    ),
]

HARBOR_TEAMS = [
    Team("Packing", "Day shift", "Eva Novak", ["Tomas Dvorak", "Petra Kral"], Role.ADMIN),
]


def get_account(name: str) -> str:
    return name.lower().replace("-", "").replace(" ", ".")


def add_employee(
    context: SeedContext, name: str, role: Role, team: Team, supervisor: Employee | None
) -> Employee:
    account = get_account(name)
    employee = Employee(
        company=context.company,
        account=account,
        display_name=name,
        role=role,
        supervisor=supervisor,
        employee_number=f"{len(context.employees) + 101:05}",
        department=team.department,
        hire_date=context.today - timedelta(days=context.random.randint(120, 3000)),
        password_hash=get_dev_password_hash(),
    )
    db.session.add(employee)
    context.employees[account] = employee
    return employee


def seed_employees(context: SeedContext, teams: list[Team]) -> None:
    director = None
    for team in teams:
        leader = add_employee(context, team.leader, team.leader_role, team, director)
        director = director or leader
        for name in team.members:
            add_employee(context, name, team.member_role, team, leader)
    db.session.flush()


def seed_mail_addresses(context: SeedContext) -> None:
    """Call after the requests are seeded, so that they send no mail."""
    for account, employee in context.employees.items():
        employee.email = f"{account}@example.com"
