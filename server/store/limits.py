from datetime import timedelta

CURRENCY = "USD"

# Stripe charges from $0.50 to $999,999.99. These limits keep every total in that range.
MIN_PRICE_CENTS = 50
MAX_PRICE_CENTS = 300_000
MAX_LINE_QUANTITY = 10
MAX_LINE_COUNT = 30
MAX_TOTAL_CENTS = MAX_PRICE_CENTS * MAX_LINE_QUANTITY * MAX_LINE_COUNT

MAX_ORDERS_PER_USER = 2000
# Bounds the stock that one account can reserve without paying.
MAX_UNPAID_ORDERS_PER_USER = 10
PAYMENT_TIMEOUT = timedelta(minutes=30)
