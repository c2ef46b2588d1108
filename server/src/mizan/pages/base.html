{%- set is_arabic = locale == "ar" -%}
{%- set other_locale = "en" if is_arabic else "ar" -%}
{%- set product_name = "ميزان" if is_arabic else "Mizan" -%}
{%- set titles = {
  "terms": "شروط الاستخدام" if is_arabic else "Terms of use",
  "privacy": "سياسة الخصوصية" if is_arabic else "Privacy policy",
  "support": "الدعم" if is_arabic else "Support",
  "account-deletion": "حذف الحساب" if is_arabic else "Delete your account",
} -%}
{%- set operator %}<bdi>{{ operator_name }}</bdi>{% endset -%}
{%- set email_link %}<a href="mailto:{{ support_email }}" dir="ltr">{{ support_email }}</a>{% endset -%}
<!doctype html>
<html lang="{{ locale }}" dir="{{ 'rtl' if is_arabic else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ titles[page_name] }} · {{ product_name }}</title>
  <style>{% include "styles.css" %}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 44 44" width="44" height="44" aria-hidden="true">
      <rect width="44" height="44" rx="10" fill="var(--text)"/>
      <path d="M13 15h18a7 7 0 0 1 0 14H13a7 7 0 0 1 0-14Zm3 0v14m12-14v14" fill="none" stroke="var(--background)" stroke-width="1.8"/>
      <circle cx="22" cy="22" r="3.8" fill="var(--bubble)"/>
    </svg>
    <strong>{{ product_name }}</strong>
    <a class="pill" href="?lang={{ other_locale }}" lang="{{ other_locale }}">{{ "English" if is_arabic else "العربية" }}</a>
  </header>
  <main>
    <h1>{{ titles[page_name] }}</h1>
    {% block content %}{% endblock %}
  </main>
  <footer>
    <nav>
      {%- for name, title in titles.items() %}
      <a class="pill" href="{{ name }}?lang={{ locale }}"{% if name == page_name %} aria-current="page"{% endif %}>{{ title }}</a>
      {%- endfor %}
    </nav>
    <p>{{ operator }} · {{ email_link }}</p>
  </footer>
</body>
</html>
