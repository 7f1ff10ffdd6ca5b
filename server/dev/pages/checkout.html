<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Test checkout</title>
  <style>
    body {
      font: 16px system-ui;
      max-width: 360px;
      margin: 15vh auto;
      padding: 0 16px;
      text-align: center;
    }
    button {
      font: inherit;
      width: 100%;
      margin-top: 12px;
      padding: 16px;
      border: 0;
      border-radius: 12px;
      cursor: pointer;
    }
    button[value='paid'] {
      background: #1546d2;
      color: white;
    }
  </style>
  <main>
    <h1>Test checkout</h1>
    <p>This page replaces the bank in development. No card is charged.</p>
    <h2 id="amount">…</h2>
    <button value="paid" disabled>Approve payment</button>
    <button value="failed" disabled>Decline payment</button>
  </main>
  <script type="module">
    const paymentUrl = location.pathname.replace('checkout', 'payments');
    const payment = await (await fetch(paymentUrl)).json();
    document.querySelector('#amount').textContent = `${(payment.amountTetri / 100).toFixed(2)} ₾`;
    for (const button of document.querySelectorAll('button')) {
      button.disabled = false;
      button.addEventListener('click', async () => {
        await fetch(paymentUrl, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ status: button.value }),
        });
        location.replace(`${location.origin}/${location.hash.slice('#/'.length)}`);
      });
    }
  </script>
</html>
