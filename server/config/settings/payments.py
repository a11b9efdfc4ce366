from config.env import env

PAYMENT_GATEWAY = "store.payments.stripe_gateway.StripeGateway"
STRIPE_SECRET_KEY = env.str("STRIPE_SECRET_KEY", default="")
STRIPE_WEBHOOK_SECRET = env.str("STRIPE_WEBHOOK_SECRET", default="")
STRIPE_API_URL = env.str("STRIPE_API_URL", default="https://api.stripe.com")
# A call and its one retry must end before the app's 10 s request timeout.
STRIPE_TIMEOUT_SECONDS = 3.5
