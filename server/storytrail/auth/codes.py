import secrets


def generate_sign_in_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"
