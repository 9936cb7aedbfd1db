import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from stagewatch.auth.mailer import SmtpMailer
from stagewatch.config import SmtpSettings
from stagewatch.errors import ApiError
from tests.factories import build_report
from tests.faults.smtp_server import PASSWORD, USERNAME, serve_smtp
from tests.waiting import TIMEOUT_S, wait_until

TLS_MODES = ["starttls", "tls"]


@pytest.fixture
def trusted_certificate_path(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return certificate_path


def send_code(smtp_server, timeout_s=TIMEOUT_S, **overrides):
    defaults = {
        "mail_from": "rally@example.com",
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": smtp_server.security,
        "smtp_username": USERNAME,
        "smtp_password": PASSWORD,
    }
    mailer = SmtpMailer(SmtpSettings(**defaults | overrides), timeout_s)
    mailer.send_sign_in_code("crew@example.com", "123456")


def assert_mail_unavailable(smtp_server, **options):
    with pytest.raises(ApiError) as raised:
        send_code(smtp_server, **options)
    assert (raised.value.code, smtp_server.messages) == ("mail_unavailable", [])


def test_emailed_code_signs_in(server, smtp_server):
    email = "new.crew@example.com"
    server.request_code(email).raise_for_status()
    [code] = re.findall(r"\d{6}", smtp_server.messages[-1].get_content())

    response = server.client.post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["user"]["email"] == smtp_server.messages[-1]["To"] == email


@pytest.mark.parametrize("security", [*TLS_MODES, "none"])
def test_mail_is_sent_with_authentication(trusted_certificate_path, security):
    with serve_smtp(trusted_certificate_path, security) as smtp_server:
        send_code(smtp_server)

    assert (smtp_server.usernames, len(smtp_server.messages)) == ([USERNAME], 1)


@pytest.mark.parametrize("security", TLS_MODES)
def test_untrusted_certificate_is_refused(certificate_path, security):
    with serve_smtp(certificate_path, security) as smtp_server:
        assert_mail_unavailable(smtp_server)


@pytest.mark.parametrize("security", TLS_MODES)
def test_certificate_of_another_host_name_is_refused(trusted_certificate_path, security, caplog):
    with serve_smtp(trusted_certificate_path, security) as smtp_server:
        assert_mail_unavailable(smtp_server, smtp_host="localhost")

    assert "Hostname mismatch" in caplog.text


def test_password_is_not_sent_to_a_server_without_starttls(certificate_path):
    with serve_smtp(certificate_path, "none") as smtp_server:
        assert_mail_unavailable(smtp_server, smtp_security="starttls")

    assert smtp_server.usernames == []


def test_wrong_password_is_reported(trusted_certificate_path):
    with serve_smtp(trusted_certificate_path) as smtp_server:
        assert_mail_unavailable(smtp_server, smtp_password="wrong")


def test_stopped_smtp_server_gives_mail_unavailable(start_server, certificate_path):
    with serve_smtp(certificate_path) as smtp_server:
        server = start_server(SMTP_PORT=str(smtp_server.port))

    response = server.request_code("crew@example.com")

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_hanging_smtp_server_fails_the_sign_in_but_no_report(server, smtp_server, crew, stage):
    smtp_server.client_addresses.clear()
    smtp_server.greeting_enabled.clear()

    try:
        with ThreadPoolExecutor() as executor:
            sign_in = executor.submit(server.request_code, "crew@example.com")
            wait_until(lambda: smtp_server.client_addresses)
            response = server.post_report(crew, build_report(stage))
    finally:
        smtp_server.greeting_enabled.set()

    assert (sign_in.result().json()["code"], response.status_code) == ("mail_unavailable", 201)
