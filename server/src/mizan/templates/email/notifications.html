<!doctype html>
<html lang="{{ locale }}" dir="{{ translation.direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; background: #ffffff; color: #111111">
    {# Mail clients drop the attributes of the root element, so the direction is repeated. #}
    <div
      dir="{{ translation.direction }}"
      style="max-width: 520px; margin: 0 auto; padding: 24px; font: 16px/1.6 Tahoma, Arial, sans-serif"
    >
      <h1 style="margin: 0 0 16px; font-size: 24px; color: #7c3aed">{{ translation.app_name }}</h1>
      {% for item in items %}
      <div style="margin-bottom: 8px; padding: 12px 16px; border: 1px solid #dddddd; border-radius: 10px">
        <div style="font-weight: bold">{{ item.title }}</div>
        <div style="font-size: 14px; color: #595959">
          {% for detail in item.details %}
          <bdi>{{ detail }}</bdi>{{ "" if loop.last else " ·" }}
          {% endfor %}
          <div>{{ item.time }}</div>
        </div>
      </div>
      {% endfor %}
      {% if omitted_count %}
      <p>{{ translation.omitted_count.format(count=omitted_count) }}</p>
      {% endif %}
      <p>{{ translation.call_to_action }}</p>
      {% if is_optional %}
      <p style="font-size: 13px; color: #595959">{{ translation.settings_hint }}</p>
      {% endif %}
    </div>
  </body>
</html>
