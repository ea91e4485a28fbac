{% extends "back_office/layout.html" %}
{% set back_path = "/admin/members" %}
{% set is_done = job.status == "done" %}
{% block title %}{{ _("Import finished") if is_done else _("Importing") }}{% endblock %}
{% block overline %}{{ job.file_name }}{% endblock %}
{% block content %}
<section class="card stack office-form"{% if not is_done %} data-reload{% endif %}>
  {% if is_done %}
  <p role="status"><strong>{{ _("Invited: {invited}. Updated: {updated}.", invited=job.invited_count, updated=job.updated_count) }}</strong></p>
  {% if job.invited_count %}<p>{{ _("The invitations are being mailed.") if can_send_mail else _("Mail is not set up, so no invitation was sent. Set it up, then use “Resend invitation”.") }}</p>{% endif %}
  <div class="button-row"><a class="button" href="/admin/members">{{ _("See the members") }}</a></div>
  {% else %}
  <p role="status"><strong>{{ _("{done} of {total}", done=job.processed_count, total=job.total_count) }}</strong></p>
  <progress class="upload-progress" max="{{ job.total_count }}" value="{{ job.processed_count }}" aria-label="{{ _("Importing") }}"></progress>
  <p class="secondary">{{ _("You can leave this page. The import carries on.") }}</p>
  {% endif %}
</section>
{% endblock %}
