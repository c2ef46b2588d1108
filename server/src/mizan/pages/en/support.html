{% extends "base.html" %}
{% block content %}
<p class="summary">Write to {{ email_link }} from the email address that you sign in with. If it is about a job, include its date and the other person's name.</p>
<h2>Common problems</h2>
<dl>
  <dt>The provider did not come</dt>
  <dd>Open the request and cancel it with the reason. You owe nothing before the inspection starts, and you can post the request again in one tap.</dd>
  <dt>The price went up</dt>
  <dd>A price outside the estimate applies only if you approve it. You can reject it, or cancel and pay just the inspection fee.</dd>
  <dt>The fault is not fixed</dt>
  <dd>Do not confirm the job. Choose “Not fixed” within 7 days, and it returns to the provider at the same price.</dd>
  <dt>Someone is abusive</dt>
  <dd>Report the profile, review, request or message from its menu, and our reviewers will see it. You can also block the user.</dd>
  <dt>A phone number appears as •••</dt>
  <dd>Contact details stay hidden until an offer is accepted. After that, you each see the other's number.</dd>
  <dt>My application was rejected</dt>
  <dd>The app shows the reason. Correct your application and send it again.</dd>
  <dt>My account is suspended</dt>
  <dd>The app shows the reason. Write to us if you think that it is a mistake.</dd>
</dl>
<h2>Emergencies</h2>
<p>For gas, fire or electric shock, do not wait for an offer. Call civil defence on <a href="tel:102">102</a> or an ambulance on <a href="tel:101">101</a>.</p>
{% endblock %}
