<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Connect a game account</title>
<style>
  :root { color-scheme: dark; }
  * { box-sizing: border-box; }
  body { font: 16px/1.4 system-ui, sans-serif; margin: 0; background: #03052e; color: #f2f2fa; }
  main { max-width: 26rem; margin: 0 auto; padding: 2rem 1rem; }
  h1 { font-size: 1.6rem; line-height: 1.2; margin: .5rem 0; }
  p, small { color: #c2c5e2; }
  small { display: block; font-size: .875rem; }
  .provider { color: #8cf7ff; font-size: .8rem; font-weight: 600; letter-spacing: .08em; text-transform: uppercase; }
  fieldset { border: 0; margin: 1.5rem 0; padding: 0; min-width: 0; }
  legend { font-weight: 600; padding: 0; }
  .account { margin-top: .625rem; border: 1px solid #666bae; border-radius: 16px; background: #0c0e3a; }
  .account:has(input:checked) { border-color: #8cf7ff; background: #1b1e52; }
  .account:has(input:disabled) { opacity: .6; }
  .account > label { display: flex; gap: .75rem; align-items: center; padding: .875rem 1rem; cursor: pointer; }
  input { flex: none; width: 1.25rem; height: 1.25rem; margin: 0; accent-color: #8cf7ff; }
  .files { display: none; gap: .25rem; padding: 0 1rem 1rem; font-size: .875rem; }
  .account:has(input:checked) .files { display: grid; }
  select, button { width: 100%; min-height: 3rem; font: inherit; color: inherit; border: 1px solid #666bae; border-radius: 12px; }
  select { padding: 0 .5rem; background: #0c0e3a; }
  button { margin-bottom: .625rem; background: none; font-weight: 600; cursor: pointer; }
  button[value="allow"] { border: 0; color: #03052e; background: linear-gradient(100deg, #dba1ff, #8cf7ff); }
</style>
{% macro account_option(value, title, description, is_checked=false, is_disabled=false) %}
<label>
  <input type="radio" name="account" value="{{ value }}" {{ "checked" if is_checked }} {{ "disabled" if is_disabled }}>
  <span><strong>{{ title }}</strong> <small>{{ description }}</small></span>
</label>
{% endmacro %}
<main>
  <div class="provider">Development game provider</div>
  <h1>Connect a game account to Offangle</h1>
  <p>Offangle will see your game name, rank, match history and store.</p>
  <form method="post">
    <fieldset>
      <legend>Choose an account</legend>
      {% if linked_account %}
      <div class="account">
        {{ account_option("linked", linked_account.game_name ~ "#" ~ linked_account.tag, "The account you linked before", is_checked=true) }}
      </div>
      {% endif %}
      <div class="account">
        {{ account_option("sample", "Sample account", "Gold 2, four daily offers and one 20/0/5 match", is_checked=not linked_account) }}
      </div>
      <div class="account">
        {{ account_option("season", "Full season", "Diamond 2, three acts of matches, a bundle and accessories") }}
      </div>
      <div class="account">
        {% if recorded_players %}
        {{ account_option("recording", "Recording", "A recorded match, as one of its players") }}
        <div class="files">
          <label for="recorded-player">Match and player</label>
          <select id="recorded-player" name="recorded_player">
            {% for file_name, players in recorded_players.items() %}
            <optgroup label="{{ file_name }}{{ ' (not a valid match)' if not players }}">
              {% for player in players %}
              <option value="{{ file_name }}/{{ player.player_id }}">{{ player.game_name or player.agent_name or player.player_id }} in {{ file_name }}</option>
              {% endfor %}
            </optgroup>
            {% endfor %}
          </select>
          <label for="storefront-file">Storefront</label>
          <select id="storefront-file" name="storefront_file">
            <option value="">Sample store</option>
            {% for file_name in storefront_files %}<option>{{ file_name }}</option>{% endfor %}
          </select>
        </div>
        {% else %}
        {{ account_option("recording", "Recording", "Set RECORDINGS_DIRECTORY to a directory with matches/ and storefronts/", is_disabled=true) }}
        {% endif %}
      </div>
    </fieldset>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</main>
</html>
