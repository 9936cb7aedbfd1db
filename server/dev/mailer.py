"""A mailer that sends nothing."""


class MemoryMailer:
    """Keeps the latest sign-in code of each address."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    def send_sign_in_code(self, email: str, code: str) -> None:
        self.codes_by_email[email] = code


class ConsoleMailer(MemoryMailer):
    """Also prints each code, for signing in from a phone."""

    def send_sign_in_code(self, email: str, code: str) -> None:
        super().send_sign_in_code(email, code)
        print(f"Sign-in code for {email}: {code}", flush=True)
