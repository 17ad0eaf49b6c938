{% extends "layout.html" %} {% block head %}
<link rel="stylesheet" href="/static/console.css" />
<script type="module" src="/static/console.js"></script>
{% endblock %} {% block body %}
<aside>
  <header>
    <h1>Shopbell</h1>
    <small>Provider simulator</small>
  </header>
  <form action="/shop" target="_blank">
    <h2>Website bubble</h2>
    <input name="widgetKey" aria-label="Widget key" placeholder="Widget key (default: demo)" />
    <button>Open the sample shop</button>
  </form>
  <nav id="navigation" aria-label="Accounts and output"></nav>
  <details>
    <summary>New account</summary>
    <form id="account-form">
      <select name="provider" aria-label="Provider"></select>
      <input name="name" aria-label="Account name" placeholder="Account name" required />
      <button>Create account</button>
    </form>
  </details>
</aside>
<main>
  <header>
    <div id="heading"></div>
    <button id="revoke-button" class="danger" hidden>Revoke access</button>
  </header>
  <p id="error" role="alert" hidden></p>
  <dl id="connection-fields" class="card" hidden></dl>
  <div id="account-view" hidden>
    <form id="message-form" class="card pane" aria-label="Direct messages">
      <div class="pane-header">
        <label>
          Customer
          <input name="customerName" value="Lucía Moreno" list="customer-names" required />
        </label>
        <label>
          Write as
          <select name="author">
            <option value="customer">The customer</option>
            <option value="owner">The owner, in the provider's app</option>
          </select>
        </label>
        <datalist id="customer-names"></datalist>
      </div>
      <div id="messages" class="thread" role="log" data-empty-text="Write the first message."></div>
      <div class="composer">
        <input
          name="text"
          aria-label="Message"
          placeholder="Message"
          autocomplete="off"
          dir="auto"
        />
        <button class="primary">Send</button>
        <input name="file" type="file" aria-label="File" />
      </div>
    </form>
    <form id="comment-form" class="card pane" aria-label="Comments">
      <div class="pane-header">
        <label
          >Post
          <select name="postId"></select
        ></label>
      </div>
      <div
        id="comments"
        class="thread"
        role="log"
        data-empty-text="No comments on this post."
      ></div>
      <div class="composer">
        <input name="text" aria-label="Comment" placeholder="Comment" autocomplete="off" required />
        <button class="primary">Post</button>
      </div>
    </form>
  </div>
  <div id="table-view" class="card" hidden></div>
</main>
{% endblock %}
