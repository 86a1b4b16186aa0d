"""Sends one-time codes from the worker, so that response time does not reveal a known address."""

from uuid import UUID

from celery import shared_task
from flask import render_template
from flask_mail import Message

from tsideb.auth.login_codes import CODE_LIFETIME_MINUTES, create_code
from tsideb.auth.models import User
from tsideb.database import db
from tsideb.extensions import mail


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=3)
def send_login_code(user_id: UUID) -> None:
    user = db.session.get(User, user_id)
    if user is None:
        return
    body = render_template("login_code.txt", code=create_code(user_id), minutes=CODE_LIFETIME_MINUTES)
    mail.send(Message("Your Tsideb sign-in code", recipients=[user.email], body=body))
