"""The care that a result advises."""

from dataclasses import dataclass

from conditions.choices import CareLevel, FirstAction, Urgency

CARE_LEVELS = CareLevel.values
URGENCIES = [None, *Urgency.values]
FIRST_ACTIONS = [None, *reversed(FirstAction.values)]


@dataclass(frozen=True, kw_only=True)
class Advice:
    care_level: str
    urgency: str | None = None
    first_action: str | None = None
    reason: str

    def get_severity(self) -> tuple[int, int, int]:
        """Return a sort key that is greater for more severe advice."""
        return (
            CARE_LEVELS.index(self.care_level),
            URGENCIES.index(self.urgency),
            FIRST_ACTIONS.index(self.first_action),
        )
