{% macro render_buttons(message) %}
<span data-message='{{ message | tojson }}'>
  <button value="receive">Receive in the app</button>
  <button value="tap">Tap</button>
</span>
{% endmacro %}
<section id="push">
  <h2>Push</h2>
  <p>Each signed-in app registers a device. Reload this page to see new devices and messages.</p>
  <ul>
    {% for token, handle in devices.items() %}
    <li>
      @{{ handle }} <code>{{ token }}</code>, test message:
      {{ render_buttons({"token": token, "title": "Test message", "body": "Push works.", "url": "offangle://notifications"}) }}
    </li>
    {% else %}
    <li>No devices.</li>
    {% endfor %}
  </ul>
  <p>Sent by the server, newest first:</p>
  <ul>
    {% for message in sent_messages %}
    <li>
      <code>{{ message.token }}</code> <b>{{ message.title }}</b> {{ message.body }}
      {{ render_buttons(message.model_dump()) }}
    </li>
    {% else %}
    <li>No messages.</li>
    {% endfor %}
  </ul>
  <output></output>
</section>
<script type="module">
  const panel = document.querySelector('#push');

  for (const button of panel.querySelectorAll('button')) {
    button.onclick = async () => {
      const { token, ...message } = JSON.parse(button.parentElement.dataset.message);
      const response = await fetch(`/dev/push/devices/${encodeURIComponent(token)}/messages`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...message, is_opened: button.value === 'tap' })
      });
      panel.querySelector('output').value = response.ok ? `Emitted to ${token}` : await response.text();
    };
  }
</script>
