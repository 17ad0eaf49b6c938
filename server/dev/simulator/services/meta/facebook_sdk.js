// The two calls of Meta's JavaScript SDK that Embedded Signup uses. The dialog opens in a frame.
(() => {
  const scriptUrl = new URL(document.currentScript.src);
  let appId;

  function openDialog(callback, options) {
    const dialogUrl = new URL('dialog/oauth', scriptUrl);
    dialogUrl.search = new URLSearchParams({
      client_id: appId,
      config_id: options.config_id,
      response_type: options.override_default_response_type ? options.response_type : 'token',
    });
    const frame = document.createElement('iframe');
    frame.title = 'WhatsApp signup';
    frame.src = dialogUrl;
    frame.style = 'position:fixed;inset:0;width:100%;height:100%;border:0;background:white';
    window.addEventListener('message', function receiveResult(event) {
      // A string is the WA_EMBEDDED_SIGNUP event, which the page reads itself.
      if (event.source !== frame.contentWindow || typeof event.data === 'string') return;
      window.removeEventListener('message', receiveResult);
      frame.remove();
      callback({ authResponse: event.data.code ? { code: event.data.code } : null });
    });
    document.body.append(frame);
  }

  window.FB = {
    init(options) {
      appId = options.appId;
    },
    login: openDialog,
  };
  window.fbAsyncInit?.();
})();
