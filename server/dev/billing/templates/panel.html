<section id="billing">
  <h2>Billing</h2>
  <form action="/dev/billing/outcome">
    The next checkout is <b>{{ outcome }}</b>. Change it to:
    {% for option in outcomes %}<button name="outcome" value="{{ option }}">{{ option }}</button> {% endfor %}
  </form>
  <p>Purchases, newest first. Reload this page to see new ones.</p>
  <ul>
    {% for purchase in purchases %}
    <li>
      <form action="/dev/billing/purchases/{{ purchase.id }}/status">
        @{{ purchase.handle }} <code>{{ purchase.product }}</code> <b>{{ purchase.status }}</b>
        {% if purchase.status == "pending" %}
        <button name="status" value="paid">Pay</button>
        <button name="status" value="failed">Fail</button>
        {% elif purchase.status == "paid" %}
        <button name="status" value="refunded">Refund</button>
        {% if purchase.product != "boost_24h" %}
        <button formaction="/dev/billing/purchases/{{ purchase.id }}/renewals">Renew</button>
        {% endif %}
        {% endif %}
      </form>
    </li>
    {% else %}
    <li>No purchases.</li>
    {% endfor %}
  </ul>
  <form action="/dev/billing/boosts">
    <label>Handle <input name="handle" size="12" required></label>
    <label>Hours left (negative for a cooldown) <input name="hours_left" type="number" value="5" max="24" required></label>
    <button>Set boost</button>
  </form>
  <output></output>
</section>
<script type="module">
  const panel = document.querySelector('#billing');

  panel.onsubmit = async (event) => {
    event.preventDefault();
    const { target: form, submitter } = event;
    const response = await fetch(submitter.getAttribute('formaction') ?? form.action, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(Object.fromEntries(new FormData(form, submitter)))
    });
    if (response.ok) {
      location.reload();
    } else {
      panel.querySelector('output').value = await response.text();
    }
  };
</script>
