from tests.support.uploads import upload_document

ACCEPT_GZIP = {"Accept-Encoding": "gzip"}


def test_json_is_compressed_for_a_client_that_accepts_gzip(member):
    response = member.get("/regions", headers=ACCEPT_GZIP)

    assert response.headers["content-encoding"] == "gzip"


def test_json_is_not_compressed_for_a_client_without_gzip(member):
    response = member.get("/regions", headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in response.headers


def test_uploaded_document_is_not_compressed(member):
    upload = upload_document(member, b"%PDF-1.4\n" + b"0" * 10_000, name="pattern.pdf")

    response = member.get(f"/uploads/{upload['id']}", headers=ACCEPT_GZIP)

    assert response.headers["content-length"] == "10009"
