<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; background: #f6f5f0; font-family: sans-serif">
    <div
      style="max-width: 400px; margin: auto; padding: 32px; border-radius: 22px; background: #fff"
    >
      <h1 style="margin: 0; color: #1b211c; font-size: 24px">Milktrail</h1>
      <p style="margin: 12px 0 24px; color: #1b211c; font-size: 16px; line-height: 24px">
        Tap the button on the phone that has Milktrail. It works once, for the next
        {{ lifetime_minutes }} minutes.
      </p>
      <a
        href="{{ url }}"
        style="
          display: block;
          padding: 16px;
          border-radius: 26px;
          background: #27703f;
          color: #fff;
          font-size: 16px;
          font-weight: bold;
          text-align: center;
          text-decoration: none;
        "
        >{{ action }}</a
      >
      <p style="margin: 24px 0 0; color: #5c655d; font-size: 13px">
        If you didn’t ask for it, you can ignore this email.
      </p>
    </div>
  </body>
</html>
