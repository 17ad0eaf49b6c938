from datetime import datetime

import click
from flask import Blueprint

from shopbell.core.database import db
from shopbell.core.owner_text import SOURCE_LOCALE
from shopbell.models.plan import PlanStatus
from shopbell.services.accounts import plans
from shopbell.services.accounts.users import find_user

blueprint = Blueprint("plan_commands", __name__, cli_group=None)


@blueprint.cli.command("set-plan")
@click.argument("email")
@click.argument("name")
@click.option("--status", type=click.Choice(list(map(str, PlanStatus))), default="active")
@click.option("--ends-on", type=click.DateTime(["%Y-%m-%d"]), help="The last day of the plan.")
def set_plan(email: str, name: str, status: str, ends_on: datetime | None) -> None:
    """Replace the plan of the account EMAIL with one called NAME."""
    user = find_user(email.strip().lower())
    if user is None:
        raise click.BadParameter(f"no account has the email {email!r}", param_hint="EMAIL")
    if not name.strip():
        raise click.BadParameter("must not be blank", param_hint="NAME")
    last_date = ends_on.date() if ends_on else None
    plans.set_plan(user.business, name.strip(), PlanStatus(status), last_date)
    db.session.commit()
    click.echo(plans.get_plan(user.business, SOURCE_LOCALE).model_dump_json())
