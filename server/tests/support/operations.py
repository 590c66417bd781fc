"""The API's operations as openapi.json lists them, each with a valid request."""

import json
from dataclasses import dataclass

from storytrail.openapi import OPENAPI_PATH

OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
TIMESTAMP = "2027-01-10T11:00:00Z"
PROFILE_BODY = {
    "name": "Leo",
    "avatar": "lion",
    "birthYear": 2019,
    "language": "en-US",
    "lexile": 500,
    "values": ["courage"],
    "ttsVoice": "serena",
    "ttsRate": 1,
    "heroName": "Leo",
}
VALID_BODIES = {
    "post /auth/code": {"email": "other@example.com", "language": "de"},
    "post /auth/verify": {"email": "other@example.com", "code": "000000"},
    "patch /account": {"interfaceLanguage": "de"},
    "post /account/adult-birth-years": {"year": 1985, "code": "000000"},
    "post /purchases": {"store": "app_store", "purchaseToken": "1000"},
    "post /notifications/app-store": {"signedPayload": "a.b.c"},
    "post /profiles": PROFILE_BODY,
    "patch /profiles/{profile_id}": PROFILE_BODY,
    "post /profiles/{profile_id}/words": {"word": "glimmer"},
    "post /profiles/{profile_id}/words/batch": {"words": ["glimmer"]},
    "patch /words/{word_id}": {"definition": "A lamp."},
    "post /profiles/{profile_id}/stories": {"theme": "space", "lengthNodes": 5},
    "post /stories/{story_id}/nodes": {"index": 1, "choiceId": "a"},
    "put /stories/{story_id}/position": {"nodeIndex": 1, "readAt": TIMESTAMP},
    "put /stories/{story_id}/quiz/answers": {"answers": [0]},
    "post /stories/{story_id}/completion": {"completedAt": TIMESTAMP},
    "put /reading-sessions/{session_id}": {
        "storyId": None,
        "startedAt": TIMESTAMP,
        "endedAt": TIMESTAMP,
        "wordsRead": 100,
        "activeSeconds": 60,
        "listenedWordCount": 0,
    },
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def definition(self):
        return OPENAPI_DOCUMENT["paths"][self.path][self.method]

    def build_body(self, resource_ids):
        """Return a valid body, or None if the operation takes none."""
        if "requestBody" not in self.definition:
            return None
        body = VALID_BODIES[str(self)]
        return body | {"storyId": resource_ids["story_id"]} if "storyId" in body else body

    async def send(self, client, resource_ids, *, body=None, headers=None, params=None):
        """Send body, or else the valid one. httpx would refuse to encode lone surrogates and NaN."""
        body = body or self.build_body(resource_ids)
        return await client.request(
            self.method,
            self.path.format(**resource_ids),
            content=None if body is None else json.dumps(body),
            headers={"Content-Type": "application/json", **(headers or {})},
            params=params,
        )


OPERATIONS = [
    Operation(method, path) for path, methods in OPENAPI_DOCUMENT["paths"].items() for method in methods
]
