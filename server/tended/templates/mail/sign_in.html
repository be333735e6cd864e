<!doctype html>
<html lang="{{ get_locale().language }}">
  <body style="margin: 0; padding: 32px 20px; background: #ffffff; color: #17211b; font: 16px/24px Montserrat, Helvetica, Arial, sans-serif">
    <div style="max-width: 420px; margin: 0 auto">
      <h1 style="margin: 0 0 24px; font-size: 24px; line-height: 32px">{{ _("Sign in to Tended") }}</h1>
      <a href="{{ link }}" style="display: block; padding: 14px 24px; border-radius: 26px; background: #1f4d36; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ _("Sign in on this phone") }}</a>
      <div style="margin: 24px 0; padding: 20px; border-radius: 24px; background: #f4f6f2; text-align: center">
        <div style="color: #566259">{{ _("Or type this code in the app") }}</div>
        <div style="font-size: 28px; line-height: 40px; font-weight: 700; letter-spacing: 3px">{{ code }}</div>
      </div>
      <p style="color: #566259; font-size: 14px; line-height: 20px">{{ _("The link and the code work once, for %(minutes)s minutes. If you didn’t ask to sign in, you can ignore this email.", minutes=lifetime_minutes) }}</p>
    </div>
  </body>
</html>
