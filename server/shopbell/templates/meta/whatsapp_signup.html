{% extends "page.html" %} {% set title = gettext("Connect WhatsApp") %} {% block content %}
<h1>{{ title }}</h1>
<p>{{ gettext("Your number keeps working in the WhatsApp Business app.") }}</p>
<ol class="card">
  <li>{{ gettext("Sign in with Facebook.") }}</li>
  <li>{{ gettext("Choose your business and its number.") }}</li>
  <li>{{ gettext("Confirm the number, then come back here.") }}</li>
</ol>
<!-- prettier-ignore -->
<p id="load-error" role="alert" hidden>{{ gettext("Facebook didn't load. Check your connection, turn off any content blocker and try again.") }}</p>
<button id="continue" disabled>{{ gettext("Continue with Facebook") }}</button>
<button id="retry" hidden>{{ gettext("Try again") }}</button>
<button id="cancel" class="secondary">{{ gettext("Cancel") }}</button>
<script id="options" type="application/json">
  {{ options | tojson }}
</script>
<script>
  const options = JSON.parse(document.getElementById('options').textContent);
  const continueButton = document.getElementById('continue');
  const retryButton = document.getElementById('retry');
  let wabaId = '';

  function returnToApp(parameters) {
    continueButton.disabled = true;
    location.replace(`${options.callbackUrl}&${new URLSearchParams(parameters)}`);
  }

  // The dialog reports the selected account before it closes. The server verifies access to it.
  function handleMessage({ data }) {
    if (typeof data !== 'string' || !data.includes('"WA_EMBEDDED_SIGNUP"')) return;
    const session = JSON.parse(data).data;
    wabaId = session?.messaging_account_ids?.[0] ?? session?.waba_id ?? wabaId;
  }

  // The code expires in 30 seconds. Without one, the page stays open for another attempt.
  function handleLogin(response) {
    const code = response.authResponse?.code;
    if (code) returnToApp({ code, waba_id: wabaId });
  }

  function showLoadError() {
    document.getElementById('load-error').hidden = false;
    retryButton.hidden = false;
    continueButton.hidden = true;
  }

  continueButton.onclick = () =>
    FB.login(handleLogin, {
      config_id: options.configId,
      response_type: 'code',
      override_default_response_type: true,
      extras: { version: 'v5' },
    });
  window.addEventListener('message', handleMessage);
  retryButton.onclick = () => location.reload();
  document.getElementById('cancel').onclick = () => returnToApp({ error: 'access_denied' });

  window.fbAsyncInit = () => {
    FB.init({ appId: options.appId, version: options.apiVersion });
    continueButton.disabled = false;
  };
  const sdkScript = document.createElement('script');
  sdkScript.src = options.sdkUrl;
  sdkScript.onerror = showLoadError;
  document.head.append(sdkScript);
</script>
{% endblock %}
