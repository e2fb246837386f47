from dustline.core.body_limit import MAX_BODY_BYTES


async def test_health_answers_head_with_204(client):
    assert (await client.head("/health")).status_code == 204


async def test_unknown_path_uses_the_error_format(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_malformed_json_is_a_validation_error(client):
    response = await client.post(
        "/auth/request", content=b"{", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_oversized_body_is_refused_by_its_stated_length(client):
    response = await client.post("/auth/request", content=b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_oversized_chunked_body_is_refused(client):
    async def stream_chunks():
        for _ in range(3):
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/request", content=stream_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_unchanged_response_is_304(organizer_client):
    etag = (await organizer_client.get("/me")).headers["ETag"]

    response = await organizer_client.get("/me", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_response_is_sent_again(organizer_client):
    etag = (await organizer_client.get("/me")).headers["ETag"]
    await organizer_client.patch("/me", json={"displayName": "Clerk of the Course"})

    response = await organizer_client.get("/me", headers={"If-None-Match": etag})

    assert response.json()["displayName"] == "Clerk of the Course"


async def test_unchanged_file_is_304(factory, organizer_client):
    path = f"/events/{(await factory.create_event()).id}/competitors/export"
    etag = (await organizer_client.get(path)).headers["ETag"]

    response = await organizer_client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")
