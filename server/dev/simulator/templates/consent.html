<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Authorize Shopbell</title>
  <form method="post">
    <h1>Allow Shopbell to use {{ channel.name }}?</h1>
    <label>Account names, separated by commas <input name="account_names" value="My shop" /></label>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</html>
