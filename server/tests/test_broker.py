import pytest
from kombu.exceptions import OperationalError

from ourela import worker
from ourela.core.settings import get_settings
from tests.support.processes import ServerProcess
from tests.support.tls import create_certificate


@pytest.fixture
def connect_broker(tmp_path, monkeypatch):
    """Returns a function that connects Celery to a TLS Redis whose certificate names `hostname`."""
    monkeypatch.setattr(worker, "set_sender", lambda send_mail: None)

    def connect(hostname, query=""):
        create_certificate(tmp_path, hostname)
        certificate_path = str(tmp_path / "server.pem")
        command = ["redis-server", "--bind", "127.0.0.1", "--port", "0", "--tls-auth-clients", "no"]
        command += ["--tls-cert-file", certificate_path, "--tls-key-file", certificate_path]
        with ServerProcess(command, port_option="--tls-port") as server:
            monkeypatch.setattr(
                get_settings(), "redis_url", f"rediss://127.0.0.1:{server.port}{query}"
            )
            with worker.create_celery_app().connection_for_write() as connection:
                return connection.ensure_connection(max_retries=0).connected

    return connect


def test_broker_accepts_a_trusted_certificate(connect_broker, tmp_path):
    assert connect_broker("127.0.0.1", f"?ssl_ca_certs={tmp_path / 'authority.pem'}")


def test_broker_refuses_an_untrusted_certificate(connect_broker):
    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        connect_broker("127.0.0.1")


def test_broker_refuses_the_certificate_of_another_host(connect_broker, tmp_path):
    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        connect_broker("other.example", f"?ssl_ca_certs={tmp_path / 'authority.pem'}")
