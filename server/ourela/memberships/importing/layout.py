"""Which sheet of a file lists people, and what each of its columns means."""

from dataclasses import dataclass

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.memberships.importing.schemas import ImportOptions, Meaning
from ourela.spreadsheets.files import Cell, format_cell, is_workbook, read_sheets
from ourela.spreadsheets.tables import Table, build_word_key, find_table, index_synonyms

_MEANINGS_BY_HEADING = index_synonyms(
    {
        Meaning.NAME: "name, full name, first name, member, nome, nome completo, primeiro nome, "
        "aluna, membro, nombre, vorname, prenom, nom",
        Meaning.SURNAME: "surname, last name, family name, sobrenome, apelido, apellido, nachname",
        Meaning.EMAIL: "email, email address, mail, endereco de email, correo, courriel",
        Meaning.USERNAME: "username, user, login, usuario, nome de usuario, benutzername",
        Meaning.PLAN: "plan, tier, membership, plano, assinatura, tarif, formule",
        Meaning.PAID_UNTIL: "paid until, valid until, expires, expiry, expiry date, end date, "
        "renewal date, pago ate, valido ate, validade, vencimento, vencimiento, gultig bis",
    }
)


@dataclass(frozen=True)
class Layout:
    sheet_names: list[str]
    sheet_index: int
    is_text: bool
    table: Table
    columns: list[Meaning | None]

    def get_cell(self, row_number: int, meaning: Meaning) -> Cell:
        if meaning not in self.columns:
            return ""
        return self.table.get_cell(row_number, self.columns.index(meaning))

    def list_cells(self, meaning: Meaning) -> list[Cell]:
        return [self.get_cell(row_number, meaning) for row_number in self.table.rows]


def _find_meaning(heading: str) -> str | None:
    return _MEANINGS_BY_HEADING.get(build_word_key(heading))


def _guess_from_values(samples: list[Cell]) -> Meaning | None:
    texts = [format_cell(cell) for cell in samples]
    if sum("@" in text[1:] for text in texts) > len(texts) / 2:
        return Meaning.EMAIL
    return Meaning.NAME if sum(text[0].isalpha() for text in texts) > len(texts) / 2 else None


def _guess_columns(table: Table) -> list[Meaning | None]:
    indexes: dict[Meaning, int] = {}
    for index, heading in enumerate(table.header):
        if meaning := _find_meaning(heading):
            indexes.setdefault(Meaning(meaning), index)
    for index in range(table.column_count):
        guess = _guess_from_values(table.list_samples(index))
        # Under an unknown heading, text may be a city or a note. A wrong name would be stored.
        is_plausible = guess == Meaning.EMAIL or not table.header
        if guess and is_plausible and index not in indexes.values():
            indexes.setdefault(guess, index)
    meanings = {index: meaning for meaning, index in indexes.items()}
    return [meanings.get(index) for index in range(table.column_count)]


def read_layout(content: bytes, options: ImportOptions) -> Layout:
    """This blocks, so run it in a thread."""
    sheets = read_sheets(content, _find_meaning, options.encoding)
    if not sheets:
        raise RuleError("no_rows", _("That file is empty."), field="file")
    tables = [find_table(sheet, _find_meaning) for sheet in sheets]
    guesses = [_guess_columns(table) for table in tables]
    sheet_index = options.sheet_index
    if sheet_index is None or sheet_index >= len(tables):
        sheet_index = next((i for i, guess in enumerate(guesses) if Meaning.EMAIL in guess), 0)
    return Layout(
        sheet_names=[sheet.name for sheet in sheets],
        sheet_index=sheet_index,
        is_text=not is_workbook(content),
        table=tables[sheet_index],
        columns=options.columns or guesses[sheet_index],
    )
