from tests.support.devices import get_error, sign_up


def submit_confirmation(device, code):
    return device.send_request("POST", "/auth/email/confirm", {"code": code})


def test_signup_does_not_wait_for_the_confirmation(device):
    assert device.tokens["emailConfirmed"] is False
    assert device.send_request("GET", "/sync").status_code == 200


def test_signup_code_confirms_the_address(device, mail_sender):
    submit_confirmation(device, mail_sender.get_last_code())

    assert device.send_request("GET", "/account").json()["emailConfirmed"] is True


def test_wrong_code_is_refused(device):
    assert get_error(submit_confirmation(device, "0000-0000-0000")) == (401, "invalid_code")


def test_code_without_an_access_token_confirms_nothing(client, device, mail_sender):
    response = client.post("/auth/email/confirm", json={"code": mail_sender.get_last_code()})

    assert get_error(response) == (401, "invalid_token")


def test_code_with_another_accounts_token_confirms_nothing(client, device, mail_sender):
    code = mail_sender.get_last_code()

    assert get_error(submit_confirmation(sign_up(client), code)) == (401, "invalid_code")


def test_confirmation_can_be_repeated_after_a_lost_reply(device, mail_sender):
    submit_confirmation(device, mail_sender.get_last_code())

    assert submit_confirmation(device, mail_sender.get_last_code()).status_code == 200


def test_resend_mails_a_working_code(device, mail_sender):
    mail_sender.mails.clear()

    device.send_request("POST", "/auth/email/resend")

    assert submit_confirmation(device, mail_sender.get_last_code()).status_code == 200


def test_resend_mails_nothing_to_a_confirmed_address(device, mail_sender):
    submit_confirmation(device, mail_sender.get_last_code())

    device.send_request("POST", "/auth/email/resend")

    assert len(mail_sender.mails) == 1
