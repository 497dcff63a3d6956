from testing.factories import PAST_TIME


def test_disclaimer_acceptance_is_stored(api_client):
    api_client.patch("/account", {"disclaimerAcceptedAt": PAST_TIME})

    assert api_client.get("/account").json()["disclaimerAcceptedAt"] == PAST_TIME


def test_plan_dates_are_read_only(api_client):
    account = api_client.get("/account").json()
    far_future = "2999-01-01T00:00:00Z"

    api_client.patch("/account", {"trialEndsAt": far_future, "proExpiresAt": far_future})

    assert api_client.get("/account").json() == account
