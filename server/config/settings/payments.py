from config.env import env

PAYMENT_GATEWAY = "store.payments.stripe_gateway.StripeGateway"
STRIPE_SECRET_KEY = env.str("STRIPE_SECRET_KEY", default="")
STRIPE_WEBHOOK_SECRET = env.str("STRIPE_WEBHOOK_SECRET", default="")
