def test_sign_in_page_hands_token_to_app(anonymous):
    assert 'href="tended://sign-in/abc.def"' in anonymous.get("/sign-in/abc.def").text


def test_sign_in_page_escapes_token(anonymous):
    assert "<script>" not in anonymous.get('/sign-in/"><script>').text


def test_sign_in_page_is_neither_cached_nor_sent_as_referrer(anonymous):
    headers = anonymous.get("/sign-in/abc.def").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")
