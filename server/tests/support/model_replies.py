"""Response bodies of the Chat Completions and Moderations protocols."""

import json
import re

from storytrail.generation.hero_placeholder import HERO_PLACEHOLDER
from tests.support.canned_text import (
    CANNED_PREMISE,
    get_vocabulary,
    write_choices,
    write_quiz,
    write_sentences,
)

_CHARACTERS_PER_TOKEN = 4
_MODERATION_CATEGORIES = (
    *("harassment", "harassment/threatening", "hate", "hate/threatening", "illicit", "illicit/violent"),
    *("self-harm", "self-harm/instructions", "self-harm/intent", "sexual", "sexual/minors"),
    *("violence", "violence/graphic"),
)


def build_completion(content, *, finish_reason="stop", refusal=None, prompt_length=0):
    """Return a completion. A dict as `content` is serialized; token counts are estimated from lengths."""
    text = json.dumps(content, ensure_ascii=False) if isinstance(content, dict) else content
    message = {"role": "assistant", "content": text, "refusal": refusal}
    usage = {
        "prompt_tokens": prompt_length // _CHARACTERS_PER_TOKEN,
        "completion_tokens": len(text or "") // _CHARACTERS_PER_TOKEN,
    }
    return {
        "id": "chatcmpl-1",
        "object": "chat.completion",
        "created": 0,
        "model": "loopback",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
        "usage": usage | {"total_tokens": sum(usage.values())},
    }


def build_moderation(input_count, scores=None, *, is_flagged=False):
    """Return a moderation response whose last result has `scores` and `is_flagged`."""
    clean_result = {
        "flagged": False,
        "categories": dict.fromkeys(_MODERATION_CATEGORIES, False),
        "category_scores": dict.fromkeys(_MODERATION_CATEGORIES, 0.001),
    }
    last_scores = clean_result["category_scores"] | (scores or {})
    last_result = clean_result | {"flagged": is_flagged, "category_scores": last_scores}
    return {
        "id": "modr-1",
        "model": "loopback",
        "results": [*[clean_result] * (input_count - 1), last_result],
    }


def answer_completion_request(body, *, finish_reason="stop"):
    """Return a completion with valid content for what the prompt and the schema in `body` ask."""
    instructions, data_json = (message["content"] for message in body["messages"])
    language = re.search(r"Write every string in [\w ]+ \(([\w-]+)\)", instructions)[1]
    properties = body["response_format"]["json_schema"]["schema"]["properties"]
    if "definition" in properties:
        content = {"definition": get_vocabulary(language).definition}
    elif "questions" in properties:
        content = {"questions": [_describe_question(question) for question in write_quiz(language)]}
    else:
        lexile = int(re.search(r"The level is (\d+)L", instructions)[1])
        content = _write_node(language, lexile, json.loads(data_json), properties)
    prompt_length = len(instructions) + len(data_json) + len(json.dumps(body["response_format"]))
    return build_completion(content, finish_reason=finish_reason, prompt_length=prompt_length)


def _write_node(language, lexile, data, properties):
    choices_taken = [page["choiceTaken"] for page in data["pages"][-1:] if page["choiceTaken"]]
    opening = " ".join([HERO_PLACEHOLDER, *choices_taken, *data["requiredWords"]])
    fields = {
        "premise": CANNED_PREMISE.model_dump(),
        "title": get_vocabulary(language).title,
        "sentences": write_sentences(language, lexile, (opening,)),
        "paragraphStarts": [1, 3],
        "choices": write_choices(language, len(data["pages"])),
        "spriteId": properties["spriteId"]["enum"][0],
    }
    return {name: fields[name] for name in properties}


def _describe_question(question):
    wrong_options = list(question.options)
    correct_option = wrong_options.pop(question.correct_index)
    return {
        "prompt": question.prompt,
        "correctOption": correct_option,
        "wrongOptions": wrong_options,
        "explanation": question.explanation,
    }
