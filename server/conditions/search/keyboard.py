"""Typing errors on a QWERTY touch keyboard."""

from string import ascii_lowercase

ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"]
# The horizontal offset of each row, in key widths.
ROW_OFFSETS = [0, 0.5, 1.5]
SPACE_BAR_NEIGHBORS = "cvbnm"

KEY_POSITIONS = {
    key: (row_index, ROW_OFFSETS[row_index] + key_index)
    for row_index, row in enumerate(ROWS)
    for key_index, key in enumerate(row)
}
ADJACENT_KEYS = {
    key: [
        other_key
        for other_key, (other_row, other_column) in KEY_POSITIONS.items()
        if other_key != key and abs(row - other_row) <= 1 and abs(column - other_column) <= 1
    ]
    for key, (row, column) in KEY_POSITIONS.items()
}


def list_keystroke_variants(word: str) -> list[str]:
    """Return the strings that give `word` by one adjacent key, transposition or omission."""
    substitutions = [
        word[:index] + key + word[index + 1 :]
        for index, letter in enumerate(word)
        for key in ADJACENT_KEYS.get(letter, ())
    ]
    transpositions = [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]
    # Not before the first letter, where an insertion makes another word: "rushed", "crushed".
    insertions = [
        word[:index] + letter + word[index:]
        for index in range(1, len(word) + 1)
        for letter in ascii_lowercase
    ]
    return substitutions + transpositions + insertions
