{% set labels = {
  "night_market": "Night Market is running",
  "token_rejected": "Answer 401 until the account reconnects",
  "timeout": "Time out",
  "store_unavailable": "Supply no store",
} %}
<section id="game-provider">
  <h2>Game provider</h2>
  <p>These apply to every game account. Refresh Store or Stats in the app to see the effect.</p>
  {% for name, is_enabled in switches.items() %}
  <label><input type="checkbox" name="{{ name }}" {{ "checked" if is_enabled }}> {{ labels[name] }}</label><br>
  {% endfor %}
  <button name="reset_store">Reset the store</button>
  <select aria-label="Item in the next store">
    <option value="">with any items</option>
    {% for skin in skins %}<option value="{{ skin.id }}">with {{ skin.name }} {{ skin.weapon_name }}</option>{% endfor %}
  </select><br>
  <button name="play_match">Play one more match</button>
  <output></output>
</section>
<script type="module">
  const panel = document.querySelector('#game-provider');

  async function sendRequest(method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(`/dev/provider/${path}`, { method, headers, body: JSON.stringify(body) });
    panel.querySelector('output').value = response.ok ? `Done at ${new Date().toLocaleTimeString()}` : await response.text();
  }

  for (const checkbox of panel.querySelectorAll('input')) {
    checkbox.onchange = () => sendRequest('PUT', `switches/${checkbox.name}`, { is_enabled: checkbox.checked });
  }
  panel.querySelector('[name=reset_store]').onclick = () =>
    sendRequest('POST', 'store-resets', { item_id: panel.querySelector('select').value });
  panel.querySelector('[name=play_match]').onclick = () => sendRequest('POST', 'played-matches', {});
</script>
