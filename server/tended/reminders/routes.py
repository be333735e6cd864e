from tended.api import NO_CONTENT, EmptyResponse, create_api_blueprint
from tended.auth.sessions import get_user_id
from tended.reminders import schemas, service

api = create_api_blueprint("reminders")


@api.get("/reminders", responses={200: schemas.ReminderList})
def list_reminders() -> schemas.ReminderList:
    """List the caller's reminders in all nests."""
    return schemas.ReminderList.model_validate({"reminders": service.list_reminders(get_user_id())})


@api.put("/reminders/<reminderId>", responses={200: schemas.Reminder})
def save_reminder(path: schemas.ReminderPath, body: schemas.ReminderInput) -> schemas.Reminder:
    reminder = service.save_reminder(get_user_id(), path.reminder_id, body)
    return schemas.Reminder.model_validate(reminder)


@api.delete("/reminders/<reminderId>", responses={204: None})
def delete_reminder(path: schemas.ReminderPath) -> EmptyResponse:
    """Delete the caller's reminder with this id, if there is one."""
    service.delete_reminder(get_user_id(), path.reminder_id)
    return NO_CONTENT
