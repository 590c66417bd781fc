import io
import json
from zipfile import ZipFile

import pytest

from storytrail.subscriptions.models import Subscription


@pytest.fixture
def export_archive(client, context, job_queue, adapters):
    async def export_archive():
        await client.post("/exports")
        await job_queue.run_pending(context)
        [content] = adapters.file_storage.files.values()
        archive = ZipFile(io.BytesIO(content))
        return {name: archive.read(name).decode() for name in archive.namelist()}

    return export_archive


async def test_json_holds_the_family_data(export_archive, factory, profile):
    story = await factory.create_story(profile)
    await factory.create_word(profile, "niño")
    await factory.create_quiz(story, score=2)
    await factory.create_reading_session(story, wpm=90)

    data = json.loads((await export_archive())["data.json"])

    [exported_profile] = data["profiles"]
    [exported_story] = exported_profile["stories"]
    assert (data["account"]["email"], data["subscription"]["plan"]) == ("parent@example.com", "family")
    assert [event["name"] for event in data["usageEvents"]] == ["export_requested"]
    assert (exported_profile["birthYear"], exported_profile["practiceWords"][0]["word"]) == (2019, "niño")
    assert [node["index"] for node in exported_story["nodes"]] == [0, 1, 2, 3, 4]
    assert (exported_story["quiz"]["score"], exported_story["quiz"]["questions"][0]["correctIndex"]) == (2, 0)
    assert exported_story["readingSessions"][0]["wpm"] == 90


async def test_archive_holds_no_purchase_token(export_archive, factory):
    [subscription] = await factory.list_rows(Subscription)

    assert subscription.external_id not in (await export_archive())["data.json"]


async def test_archive_holds_nothing_of_another_family(export_archive, factory, profile):
    await factory.create_story(profile)
    other_profile = await factory.create_profile(
        await factory.create_account(), name="Omar", hero_name="Omar"
    )
    await factory.create_story(other_profile)

    assert "Omar" not in str(await export_archive())


async def test_each_story_with_text_has_its_own_page(export_archive, factory, profile):
    for node_count in (5, 2, 0):
        await factory.create_story(profile, node_count=node_count)

    assert list(await export_archive()) == [
        "data.json",
        "stories/001-Maya/001-The-Moon-Lantern.html",
        "stories/001-Maya/002-The-Moon-Lantern.html",
    ]


async def test_page_shows_the_text_and_the_choices_taken(export_archive, factory, profile):
    await factory.create_story(profile)

    page = (await export_archive())["stories/001-Maya/001-The-Moon-Lantern.html"]

    assert "<p>Maya walks on. This is page 5.</p>" in page
    assert (page.count("Go left"), page.count("Go right")) == (4, 0)


async def test_markup_and_paths_in_names_stay_text(export_archive, factory, account):
    profile = await factory.create_profile(account, name="../<b>Zoë", hero_name="<b>Zoë")
    await factory.create_story(profile, title="../../<script>")

    page = (await export_archive())["stories/001-b-Zoë/001-script.html"]

    assert "&lt;b&gt;Zoë walks on" in page
    assert "<b>" not in page
    assert "<script>" not in page
