{% extends "base.html" %}
{% block content %}
<p class="summary">You can delete your account in the app. It takes effect at once and cannot be undone.</p>
<h2>How to delete it</h2>
<ol>
  <li>Open Mizan and sign in.</li>
  <li>Open <strong>Account</strong>, then <strong>Delete account</strong>.</li>
  <li>Read what will be erased, and confirm.</li>
</ol>
<p>If you cannot use the app, write to {{ email_link }} from the email address that you sign in with.</p>
<h2>If you have a job under way</h2>
<p>Close or cancel it first. The app lists each such job. A finished job stops blocking its provider after 7 days, even if the customer has not confirmed it. Open requests are cancelled and pending offers are withdrawn for you.</p>
<h2>What is erased</h2>
<ul>
  <li>Your name, email address, phone number and link to Google.</li>
  <li>Your requests' descriptions, addresses and map pins.</li>
  <li>Every photo that you uploaded, and the text of your messages.</li>
  <li>Your provider profile, offer notes and replies to reviews.</li>
  <li>Your favourites, blocks, reports, notifications and push tokens.</li>
</ul>
<h2>What remains</h2>
<ul>
  <li>Reviews that you wrote, and empty placeholders of your messages, under “Deleted user”.</li>
  <li>The field, area, dates, stages and prices of past jobs, with the reasons that a provider gave for changing a price, cancelling or declining, as the other person's record.</li>
  <li>What the other person wrote. Your full name, number, email address and address are hidden wherever they appear in it as you gave them.</li>
  <li>The type and date of reviewers' decisions about the account.</li>
  <li>If the account was suspended, a one-way hash of its Google identifier, so that it cannot register again.</li>
</ul>
<p>These have no expiry date. Unless you were suspended, you can register again with the same Google account.</p>
{% endblock %}
