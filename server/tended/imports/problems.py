from tended.imports.schemas import ImportProblem, ImportProblemCode

EXCERPT_LENGTH = 80


class CellError(Exception):
    """Keeps one row, or one value of it, out of the import. The preview lists it."""

    def __init__(self, code: ImportProblemCode, text: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.text = text

    def build_problem(self, row_number: int) -> ImportProblem:
        return ImportProblem(row_number=row_number, code=self.code, text=build_excerpt(self.text))


def build_excerpt(text: str) -> str:
    return text.strip()[:EXCERPT_LENGTH]
