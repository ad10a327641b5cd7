from sqlalchemy import select

from shiftline.auth.models import AuthSession
from shiftline.auth.sessions import create_session
from shiftline.auth.tasks import delete_expired_records
from shiftline.core.database import db


def test_cleanup_deletes_only_expired_sessions(employee, clock):
    create_session(employee, clock())
    clock.advance(days=30)
    current_session = create_session(employee, clock())
    db.session.commit()

    delete_expired_records.delay()

    assert db.session.scalars(select(AuthSession.id)).all() == [current_session.id]
