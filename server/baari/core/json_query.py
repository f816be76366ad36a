"""Lists that are too long to validate row by row go from the query to the response as they are."""

from typing import Any

from msgspec import Struct, defstruct
from sqlalchemy import Enum, Select, Text, Uuid

from baari.core.statements import Parameters, execute_core


class JsonListQuery:
    """`statement` must select exactly the fields of an item in the route's output schema."""

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        columns = statement.selected_columns
        self.item_type = defstruct("Item", columns.keys(), rename="camel", gc=False)
        # Ids and enums stay text, which spares creating an object for each.
        self.statement = statement.with_only_columns(
            *(
                column.cast(Text) if isinstance(column.type, Uuid | Enum) else column
                for column in columns
            )
        )

    def fetch_items(self, parameters: Parameters) -> list[Struct]:
        """Pass the result to `jsonify`."""
        return [self.item_type(*row) for row in execute_core(self.statement, parameters).all()]
