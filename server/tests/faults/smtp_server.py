"""A small SMTP server on loopback, with STARTTLS, implicit TLS and AUTH PLAIN."""

import base64
import email
import email.policy
import ssl
import subprocess
import threading
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

USERNAME = "rally"
PASSWORD = "the SMTP password"


def create_certificate(directory):
    """Write a self-signed certificate for 127.0.0.1 with its key, and return the file's path."""
    path = directory / "certificate.pem"
    options = "-x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=smtp-test"
    extensions = ["-addext", "subjectAltName=IP:127.0.0.1"]
    outputs = ["-out", path, "-keyout", path.with_suffix(".key")]
    command = ["openssl", "req", *options.split(), *extensions, *outputs]
    subprocess.run(command, check=True, capture_output=True)
    return path


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, certificate_path, security):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.security = security
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        self.tls_context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
        self.client_addresses = []
        self.messages = []
        self.usernames = []
        # While cleared, the server accepts connections and sends no greeting.
        self.greeting_enabled = threading.Event()
        self.greeting_enabled.set()


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        self.server.client_addresses.append(self.client_address)
        self.server.greeting_enabled.wait()
        self.reader = self.request.makefile("rb")
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline().decode():
                self.handle_command(*line.split())
        self.reader.close()
        self.request.close()

    def handle_command(self, verb, *arguments):
        match verb.upper():
            case "EHLO":
                starttls_line = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-smtp-test\r\n{starttls_line}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 go ahead")
                self.start_tls()
            case "AUTH":
                _, username, password = base64.b64decode(arguments[1]).decode().split("\0")
                self.server.usernames.append(username)
                self.send_reply("235 accepted" if password == PASSWORD else "535 refused")
            case "DATA":
                self.send_reply("354 go ahead")
                self.read_message()
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 accepted")

    def read_message(self):
        lines = []
        while (line := self.reader.readline()) not in (b".\r\n", b""):
            lines.append(line)
        message = email.message_from_bytes(b"".join(lines), policy=email.policy.default)
        self.server.messages.append(message)
        self.send_reply("250 queued")

    def start_tls(self):
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())


@contextmanager
def serve_smtp(certificate_path, security="starttls"):
    with SmtpServer(certificate_path, security) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.greeting_enabled.set()
            server.shutdown()
