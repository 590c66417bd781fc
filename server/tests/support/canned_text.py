"""Canned text that passes the real validation in every language and at every level."""

from functools import lru_cache
from itertools import cycle, islice
from typing import NamedTuple

from storytrail.generation.types import Premise, QuizQuestion
from storytrail.leveling.estimate import calculate_words_per_sentence, measure_text
from storytrail.leveling.tokenization import count_words, get_base_language

CANNED_WORD_COUNT = 150
CANNED_PREMISE = Premise(goal="Find the way home", companion="A small friend", obstacle="A deep river")


class Vocabulary(NamedTuple):
    filler: str
    title: str
    choices: tuple[str, str, str]
    question: str
    definition: str


VOCABULARIES = {
    "en": Vocabulary(
        "two friends started walking along the quiet river and watched small birds fly over green hills",
        "The Long Way Home",
        ("Open the door", "Follow the path", "Call a friend"),
        "What did the friends see on page",
        "A thing that you can find in a story.",
    ),
    "es": Vocabulary(
        "dos amigos caminaban junto al río tranquilo y miraban pájaros pequeños sobre las colinas verdes",
        "El largo camino a casa",
        ("Abrir la puerta", "Seguir el camino", "Llamar a un amigo"),
        "Qué vieron los amigos en la página",
        "Una cosa que puedes encontrar en un cuento.",
    ),
    "fr": Vocabulary(
        "deux amis marchaient près de la rivière calme et regardaient les petits oiseaux voler très haut",
        "Le long chemin du retour",
        ("Ouvrir la porte", "Suivre le chemin", "Appeler un ami"),
        "Que voient les amis à la page",
        "Une chose que tu peux trouver dans une histoire.",
    ),
    "de": Vocabulary(
        "zwei Freunde gingen am ruhigen Fluss entlang und sahen kleine Vögel über die grünen Hügel fliegen",
        "Der lange Weg nach Hause",
        ("Die Tür öffnen", "Dem Weg folgen", "Einen Freund rufen"),
        "Was sahen die Freunde auf der Seite",
        "Etwas, das du in einer Geschichte finden kannst.",
    ),
    "pt": Vocabulary(
        "dois amigos andavam perto do rio calmo e olhavam pássaros pequenos voando sobre os morros verdes",
        "O longo caminho de volta",
        ("Abrir a porta", "Seguir o caminho", "Chamar um amigo"),
        "O que os amigos viram na página",
        "Uma coisa que você pode encontrar em uma história.",
    ),
}


def get_vocabulary(language):
    return VOCABULARIES[get_base_language(language)]


@lru_cache(maxsize=1024)
def write_sentences(language, lexile, phrases=(), word_count=CANNED_WORD_COUNT):
    """Return sentences of `word_count` words in all that measure `lexile` and open with `phrases`."""
    filler_count = word_count - count_words(" ".join(phrases))
    units = [*phrases, *islice(cycle(get_vocabulary(language).filler.split()), filler_count)]
    mean_zipf = measure_text(" ".join(units), language).mean_zipf
    sentence_count = round(word_count / calculate_words_per_sentence(lexile, language, mean_zipf))
    boundaries = [len(units) * index // sentence_count for index in range(sentence_count + 1)]
    sentences = (
        " ".join(units[boundaries[index] : boundaries[index + 1]]) for index in range(sentence_count)
    )
    return tuple(f"{sentence[0].upper()}{sentence[1:]}." for sentence in sentences)


def write_choices(language, node_index):
    return tuple(f"{label} {node_index + 1}" for label in get_vocabulary(language).choices)


def write_quiz(language):
    """Return three questions whose correct option is the second and starts with `Right`."""
    vocabulary = get_vocabulary(language)
    first, second, third = vocabulary.choices
    return [
        QuizQuestion(
            prompt=f"{vocabulary.question} {number}?",
            options=(first, f"Right {number}", second, third),
            correct_index=1,
            explanation=f"{vocabulary.title}.",
        )
        for number in (1, 2, 3)
    ]
