def test_crew_guide_is_served_without_a_token(app):
    with app.test_client().get("/help") as response:
        assert response.status_code == 200
        assert response.mimetype == "text/html"
        assert "Crew guide" in response.text


def test_crew_guide_forbids_scripts_and_external_resources(app):
    with app.test_client().get("/help") as response:
        assert "default-src 'none'" in response.headers["Content-Security-Policy"]
