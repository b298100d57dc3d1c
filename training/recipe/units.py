"""The classes that the model predicts, and the mapping from numbered pinyin to them."""

from dataclasses import dataclass

# The onset is the initial consonant, or the start of a syllable that has none. The nucleus and
# the coda are the two halves of the final.
STATES = ["silence", "onset", "nucleus", "coda"]
SILENCE, ONSET, NUCLEUS, CODA = range(len(STATES))

# fmt: off
INITIALS = [
    "", "b", "p", "m", "f", "d", "t", "n", "l", "g", "k", "h",
    "j", "q", "x", "zh", "ch", "sh", "r", "z", "c", "s",
]
# Finals are written in full (iou, uei, uen), with v for ü and -i for the vowel of zi and zhi.
FINALS = [
    "a", "e", "ai", "ei", "ao", "ou", "an", "en", "ang", "eng", "ong", "er", "-i",
    "i", "ia", "ie", "iao", "iou", "ian", "in", "iang", "ing", "iong",
    "u", "ua", "uo", "uai", "uei", "uan", "uen", "uang", "ueng",
    "v", "ve", "van", "vn",
]
# fmt: on
TONES = ["1", "2", "3", "4", "5"]

SIBILANT_INITIALS = {"z", "c", "s", "zh", "ch", "sh", "r"}
PALATAL_INITIALS = {"j", "q", "x"}
ABBREVIATED_FINALS = {"iu": "iou", "ui": "uei", "un": "uen", "o": "uo"}
GLIDE_SPELLINGS = [("yu", "v"), ("yi", "i"), ("y", "i"), ("wu", "u"), ("w", "u")]


@dataclass(frozen=True)
class Syllable:
    initial: str
    final: str
    tone: int


def split_spelling(spelling: str) -> tuple[str, str]:
    """Return the initial and the final of a toneless pinyin syllable."""
    for prefix, vowel in GLIDE_SPELLINGS:
        if spelling.startswith(prefix):
            return "", vowel + spelling.removeprefix(prefix)
    initial = max((initial for initial in INITIALS if spelling.startswith(initial)), key=len)
    final = spelling.removeprefix(initial)
    if initial in SIBILANT_INITIALS and final == "i":
        return initial, "-i"
    if initial in PALATAL_INITIALS and final.startswith("u"):
        return initial, "v" + final[1:]
    return initial, ABBREVIATED_FINALS.get(final, final)


def parse_pinyin(pinyin: str) -> list[Syllable]:
    """Parse numbered pinyin such as "na3 r5". Erhua (r5) is part of the previous syllable."""
    return [
        Syllable(*split_spelling(token[:-1]), tone=int(token[-1]))
        for token in pinyin.split()
        if token != "r5"
    ]
