"""The author names that the server stores in place of a user's own."""

from tended.localization import gettext

DEFAULT_DISPLAY_NAME = "Member"
FORMER_MEMBER_NAME = "Former member"


def translate_author_name(author_name: str) -> str:
    return gettext("Former member") if author_name == FORMER_MEMBER_NAME else author_name
