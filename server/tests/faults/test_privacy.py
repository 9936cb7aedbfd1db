"""What the production server logs, and which client address its rate limits count."""

import re

from tests.factories import build_report

NOTE = "The driver is diabetic"


def request_code_through_proxy(server, database, forwarded_for):
    """Return the address that the request was counted against."""
    server.request_code("crew@example.com", headers={"X-Forwarded-For": forwarded_for})
    query = "SELECT subject FROM rate_limit_counters WHERE name = 'sign_in_codes_per_address'"
    [(address,)] = database.execute(query)
    return address


def test_log_has_requests_but_no_token_code_or_note(server, smtp_server, factory, event, stage, hq):
    original_log = server.read_log()
    invite = factory.create_invite(event)
    server.request_code(hq.email)
    [code] = re.findall(r"\d{6}", smtp_server.messages[-1].get_content())
    session = server.client.post("/auth/verify", json={"email": hq.email, "code": code}).json()
    server.subscribe(hq, event)
    server.client.delete(f"/invites/{invite.code}", headers=hq.headers)
    server.post_report(hq, build_report(stage, note=NOTE))
    server.post_report(hq, build_report(stage, note=NOTE * 100))

    log = server.read_log().removeprefix(original_log)
    token = hq.headers["Authorization"].removeprefix("Bearer ")
    assert "POST /incidents 201" in log
    assert [s for s in (token, session["token"], code, invite.code, NOTE) if s in log] == []


def test_address_that_the_client_adds_before_the_proxy_is_ignored(server, database):
    assert request_code_through_proxy(server, database, "192.0.2.1, 192.0.2.2") == "192.0.2.2"


def test_forwarded_address_from_an_untrusted_peer_is_ignored(start_server, database):
    server = start_server(TRUSTED_PROXIES="192.0.2.200")

    assert request_code_through_proxy(server, database, "192.0.2.1") == "127.0.0.1"


def test_database_error_is_logged_without_the_note(server, database, stage, hq):
    database.execute("ALTER TABLE incidents ADD CONSTRAINT injected_fault CHECK (false) NOT VALID")
    try:
        response = server.post_report(hq, build_report(stage, note=NOTE))
    finally:
        database.execute("ALTER TABLE incidents DROP CONSTRAINT injected_fault")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "injected_fault" in server.read_log()
    assert NOTE not in server.read_log()
