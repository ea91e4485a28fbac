import ssl

import trustme


def create_certificate(directory, hostname="127.0.0.1"):
    """Write `authority.pem` and `server.pem` to `directory`, and return a server context."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "authority.pem")
    certificate = authority.issue_cert(hostname)
    certificate.private_key_and_cert_chain_pem.write_to_path(directory / "server.pem")
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return context
