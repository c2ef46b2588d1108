{% extends "base.html" %}
{% block content %}
<p class="summary">Your phone number and address reach a provider only after you accept their offer. Mizan has no advertising and no tracking, and we do not sell your data.</p>
<p>{{ operator }} operates Mizan and is responsible for the data below.</p>
<h2>What we store</h2>
<dl>
  <dt>Account</dt>
  <dd>Your Google account's identifier and email address, your name, mobile number, city, area, language and notification settings, when you accepted the terms, and a push token if your device has one.</dd>
  <dt>Requests and jobs</dt>
  <dd>The description, photos, address, optional map pin and preferred time, with the offers, prices, stages, messages and reviews.</dd>
  <dt>Provider profile</dt>
  <dd>Your fields, areas, bio, portfolio, ID photo, and figures about your completed jobs.</dd>
  <dt>Other activity</dt>
  <dd>Your favourites, notifications, reports and blocks, and our reviewers' decisions about your account.</dd>
</dl>
<p>We use this to run the service and to deal with abuse. Location and camera details are removed from every uploaded photo. The app reads your location only when you ask it to. What you type to the assistant is not stored.</p>
<h2>Who sees it</h2>
<dl>
  <dt>Everyone</dt>
  <dd>An approved provider's name, bio, areas, portfolio and figures, and reviews with the customer's first name.</dd>
  <dt>Providers who receive your request</dt>
  <dd>Your first name, area, description, photos and preferred time.</dd>
  <dt>The provider whose offer you accept</dt>
  <dd>Also your full name, phone number, address and pin, until the job is cancelled or 7 days after it is closed. You see their phone number.</dd>
  <dt>Only the two of you</dt>
  <dd>An offer, and a chat with its photos.</dd>
  <dt>Our reviewers</dt>
  <dd>A provider's application, phone number and ID photo. When something is reported, that one item, its author's name and the reporter's note.</dd>
</dl>
<h2>How long we keep it</h2>
<dl>
  <dt>ID photo</dt>
  <dd>Deleted 30 days after the application is approved or rejected, unless you apply again with it.</dd>
  <dt>A photo that you upload and never send</dt>
  <dd>Deleted after 7 days.</dd>
  <dt>Sign-in and push token</dt>
  <dd>Until you sign out, and at most 90 days.</dd>
  <dt>Notifications</dt>
  <dd>Deleted after 180 days.</dd>
  <dt>Everything else</dt>
  <dd>Until you <a href="account-deletion?lang=en">delete your account</a>. That page lists what remains afterwards.</dd>
</dl>
<h2>Other services</h2>
<p>Google handles sign-in. When you open the map, its images come from Mapbox, which sees your IP address and the area shown. On Android the map component is Google's. Our email service receives your address and the notifications that we send you. Our server uses your IP address to limit repeated calls.</p>
<h2>Your choices</h2>
<p>In the app's Account tab you can change your details, switch notifications off and delete your account. For a copy of your data, or any question, write to {{ email_link }}.</p>
{% endblock %}
