def test_join_page_hands_code_to_app(anonymous):
    assert 'href="tended://join/ABCD2345"' in anonymous.get("/join/abcd-2345").text


def test_join_page_shows_code_for_typing(anonymous):
    assert ">ABCD-2345<" in anonymous.get("/join/ABCD2345").text
