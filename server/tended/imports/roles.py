"""Proposes what each column means, from its name and then from its cells."""

from collections.abc import Callable

from tended.imports.dates import is_clock_time, is_date
from tended.imports.names import fold_keyword, split_label
from tended.imports.numbers import parse_quantity
from tended.imports.schemas import ImportColumnRole as Role

# English, German and Spanish. Where several columns match a role, the earlier keyword wins.
KEYWORDS = {
    Role.DATE: "date dateandtime datetime timestamp start starttime startdate when day"
    " datum zeitpunkt beginn wann tag fecha fechayhora inicio cuando dia",
    Role.TIME: "time starttime timeofday uhrzeit zeit hora",
    Role.TRACKER: "tracker featurename activity event task chore habit what type category"
    " aktivitat ereignis aufgabe was art typ kategorie actividad evento tarea que tipo categoria",
    Role.SUBJECT: "subject child baby pet plant for childid kind haustier pflanze fur"
    " sujeto nino bebe mascota planta para",
    Role.VALUE: "value amount quantity qty count dose wert menge anzahl dosis valor cantidad",
    Role.UNIT: "unit units einheit unidad",
    Role.NOTE: "note notes comment comments remark remarks text description details label method"
    " extradata notiz notizen kommentar bemerkung beschreibung nota notas comentario descripcion",
    Role.AUTHOR: "author caregiver who by loggedby doneby user member autor wer von quien cuidador",
    Role.IGNORE: "id no nr end endtime enddate weekday ende wochentag fin",
}
RANKS = {
    role: {keyword: rank for rank, keyword in enumerate(keywords.split())}
    for role, keywords in KEYWORDS.items()
}
DURATION_KEYWORDS = ("duration", "dauer", "duracion")
SINGLE_COLUMN_ROLES = (Role.DATE, Role.TIME, Role.TRACKER, Role.SUBJECT, Role.UNIT, Role.AUTHOR)


def get_keyword(column_name: str) -> str:
    return fold_keyword(split_label(column_name)[0])


def is_known_name(column_name: str) -> bool:
    return any(get_keyword(column_name) in ranks for ranks in RANKS.values())


def propose_roles(names: list[str], samples: list[list[str]]) -> list[Role]:
    """`samples` holds, for each column, its first cells that are not empty."""
    keywords = [get_keyword(name) for name in names]
    roles: dict[int, Role] = {}

    def list_open_columns(test: Callable[[str], object] = bool) -> list[int]:
        """Return the columns without a role in which most sample cells pass `test`."""
        return [
            index
            for index, cells in enumerate(samples)
            if index not in roles and sum(bool(test(cell)) for cell in cells) * 2 >= len(cells)
        ]

    def list_named_columns(role: Role, indexes: list[int]) -> list[int]:
        matches = [index for index in indexes if keywords[index] in RANKS[role]]
        return sorted(matches, key=lambda index: RANKS[role][keywords[index]])

    def assign_role(role: Role, indexes: list[int]) -> None:
        roles.update(dict.fromkeys(indexes[:1] if role in SINGLE_COLUMN_ROLES else indexes, role))

    assign_role(Role.IGNORE, list_named_columns(Role.IGNORE, list_open_columns()))
    date_columns = [index for index in list_open_columns(is_date) if samples[index]]
    assign_role(
        Role.DATE,
        list_named_columns(Role.DATE, date_columns)
        or date_columns
        or list_named_columns(Role.DATE, list_open_columns()),
    )
    assign_role(
        Role.TIME,
        list_named_columns(Role.TIME, list_open_columns(lambda cell: not is_date(cell)))
        or [
            index
            for index in list_open_columns(is_clock_time)
            if samples[index] and keywords[index] not in DURATION_KEYWORDS
        ],
    )
    for role in (Role.TRACKER, Role.SUBJECT, Role.VALUE, Role.UNIT, Role.NOTE, Role.AUTHOR):
        assign_role(role, list_named_columns(role, list_open_columns()))

    unknown_columns = [
        index
        for index in list_open_columns(lambda cell: not is_date(cell))
        if samples[index] and not is_known_name(names[index])
    ]
    if Role.TRACKER not in roles.values() and (Role.VALUE in roles.values() or not any(names)):
        text_columns = list_open_columns(lambda cell: not parse_quantity(cell))
        assign_role(Role.TRACKER, [index for index in unknown_columns if index in text_columns])
    unknown_columns = [index for index in unknown_columns if index not in roles]
    if Role.TRACKER not in roles.values():
        # A sheet with a column for each tracker.
        assign_role(Role.VALUE, unknown_columns)
    elif Role.VALUE not in roles.values():
        number_columns = list_open_columns(parse_quantity)
        assign_role(Role.VALUE, [index for index in unknown_columns if index in number_columns])
    durations = [index for index in unknown_columns if keywords[index] in DURATION_KEYWORDS]
    assign_role(Role.NOTE, [index for index in durations if index not in roles])
    return [roles.get(index, Role.IGNORE) for index in range(len(names))]
