def assert_error(response, status, code):
    assert (response.status_code, response.json["code"]) == (status, code), response.text
