import pytest

STREAM = {"title": "Finish line", "hlsUrl": "https://video.example.org/live.m3u8"}


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
def post_stream(organizer_client, event):
    return lambda **fields: organizer_client.post(
        f"/events/{event.id}/streams", json=STREAM | fields
    )


async def test_spectators_list_the_streams(client, factory, event, post_stream):
    stage = await factory.create_stage(event)
    await post_stream(stageId=str(stage.id))

    [stream] = (await client.get(f"/events/{event.id}/streams")).json()

    assert stream.items() >= (STREAM | {"stageId": str(stage.id), "isLive": False}).items()


async def test_going_live_emits_stream(organizer_client, event, post_stream, connect_socket):
    stream_id = (await post_stream()).json()["id"]
    spectator = await connect_socket()
    await spectator.call("join", str(event.id))

    await organizer_client.patch(f"/streams/{stream_id}", json={"isLive": True})

    assert await spectator.receive("stream") == {
        "id": stream_id,
        "eventId": str(event.id),
        "isLive": True,
    }


@pytest.mark.parametrize("url", ["", "video.example.org", "rtmp://example.org/a", "file:///a.m3u8"])
async def test_url_must_be_a_web_address(post_stream, url):
    response = await post_stream(hlsUrl=url)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["hlsUrl"])


async def test_server_with_tls_refuses_a_cleartext_url(post_stream, settings):
    settings.public_url = "https://dustline.test"

    response = await post_stream(hlsUrl="http://video.example.org/live.m3u8")

    assert response.json()["fields"] == {"hlsUrl": "https_required"}


async def test_deleted_stream_leaves_the_list(client, organizer_client, event, post_stream):
    stream_id = (await post_stream()).json()["id"]

    await organizer_client.delete(f"/streams/{stream_id}")

    assert (await client.get(f"/events/{event.id}/streams")).json() == []
