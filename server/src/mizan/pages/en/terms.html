{% extends "base.html" %}
{% block content %}
<p class="summary">Mizan connects customers in Palestine with craftspeople and shops. The work is agreed between the two of you, and you pay outside the app.</p>
<h2>The service</h2>
<p>{{ operator }} operates Mizan. Providers work for themselves and are not our employees. We review each provider's application and ID photo before listing them, but that review is not a licence or a guarantee of their work.</p>
<h2>Your account</h2>
<p>You can browse without an account. To send requests or offers, sign in with Google and give your real name and a Palestinian mobile number that belongs to you. You are responsible for what is sent from your account.</p>
<h2>Offers and prices</h2>
<ul>
  <li>An offer states an inspection fee, a repair estimate and an arrival time. The total is the inspection fee plus the repair price.</li>
  <li>A price outside the estimate, and any later change, applies only after the customer approves it.</li>
  <li>Mizan does not take or hold payments.</li>
  <li>An open request expires after 72 hours if no offer is accepted.</li>
</ul>
<h2>Cancelling and finishing</h2>
<ul>
  <li>Either side can cancel with a reason until the work is done. A customer who cancels after the inspection has started owes the inspection fee, unless the provider was suspended.</li>
  <li>Only the customer closes a job. Before closing it, and within 7 days of the work being done, the customer can return it as not fixed, at the same price.</li>
</ul>
<h2>Reviews</h2>
<p>Only a closed job can be reviewed, once. The review is public, with your first name, and you can edit it for 7 days. The provider can post one reply.</p>
<h2>What is not allowed</h2>
<ul>
  <li>Abuse, threats, fraud, spam, offensive content, and false requests or reviews.</li>
  <li>Posing as someone else, or uploading photos that you have no right to use.</li>
  <li>Sharing phone numbers, email addresses or links before an offer is accepted. They are hidden automatically.</li>
  <li>Using another person's contact details for anything but the agreed job.</li>
</ul>
<p>Your text and photos remain yours. You allow us to store them and show them as the <a href="privacy?lang=en">privacy policy</a> describes.</p>
<h2>Reports and suspension</h2>
<p>You can report a profile, review, request or message, and block a user. Our reviewers can hide content or suspend an account that breaks these terms. To appeal, write to {{ email_link }}.</p>
<h2>Emergencies</h2>
<p>Mizan is not an emergency service. For gas, fire or electric shock, call civil defence on <a href="tel:102">102</a> or an ambulance on <a href="tel:101">101</a>.</p>
{% endblock %}
