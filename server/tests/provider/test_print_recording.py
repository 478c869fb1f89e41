import json

import pytest

from dev.print_recording import main
from tests.provider.records import build_match, build_player, build_round


def test_match_is_printed_with_derived_figures(tmp_path, monkeypatch, capsys):
    path = tmp_path / "match.json"
    path.write_text(json.dumps(build_match(players=[build_player("red1", score=1000)], rounds=[build_round()] * 3)))
    monkeypatch.setattr("sys.argv", ["print_recording", str(path)])

    main()

    output = json.loads(capsys.readouterr().out)
    assert (output["players"][0]["acs"], output["rounds"][0]["winner"]) == (333.3333, "Red")


def test_unknown_format_exits_with_a_message(tmp_path, monkeypatch, capsys):
    path = tmp_path / "other.json"
    path.write_text("[]")
    monkeypatch.setattr("sys.argv", ["print_recording", str(path)])

    with pytest.raises(SystemExit, match="1"):
        main()

    assert "expected an object with a matchInfo, history or SkinsPanelLayout key" in capsys.readouterr().err
