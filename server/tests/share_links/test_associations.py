import pytest
from pydantic import ValidationError

from dustline.core.settings import Settings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


def read_settings(monkeypatch, *, fingerprints):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", fingerprints)
    return Settings(database_url="postgresql:///unused", secret_key="k" * 32)


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_association_is_missing_without_its_settings(client, path):
    assert (await client.get(path)).status_code == 404


async def test_ios_app_claims_only_the_share_links(client, settings):
    settings.ios_app_id = "ABCDE12345.org.example.rally"

    response = await client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.org.example.rally"], "components": [{"/": "/share/*"}]}
    ]


async def test_android_association_names_the_package_and_its_certificate(client, settings):
    settings.android_package_name = "org.example.rally"
    settings.android_certificate_fingerprints = [FINGERPRINT]

    [statement] = (await client.get(ANDROID_PATH)).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "org.example.rally",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


def test_fingerprints_are_separated_by_commas_and_upper_cased(monkeypatch):
    settings = read_settings(monkeypatch, fingerprints=f"{FINGERPRINT},{FINGERPRINT.lower()}")

    assert settings.android_certificate_fingerprints == [FINGERPRINT, FINGERPRINT]


def test_sha1_fingerprint_is_refused(monkeypatch):
    with pytest.raises(ValidationError):
        read_settings(monkeypatch, fingerprints=":".join(["AB"] * 20))
