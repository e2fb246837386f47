from dustline.core.schemas import ApiModel


class ImportProblem(ApiModel):
    """`row` is the 1-based row that a spreadsheet program shows; `column` is the header text."""

    cause: str
    row: int | None
    column: str | None
    value: str | None
