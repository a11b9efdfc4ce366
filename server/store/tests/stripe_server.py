"""A loopback stand-in for the Stripe API, written from the SDK's types and documented errors."""

import json
import threading
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit


@dataclass
class RecordedRequest:
    method: str
    path: str
    params: dict
    headers: dict


def build_error(status, code):
    return status, {"error": {"type": "invalid_request_error", "code": code, "message": code}}


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        form = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        params = dict(parse_qsl(form or url.query))
        request = RecordedRequest(self.command, url.path, params, dict(self.headers))
        self.server.requests.append(request)
        status, body = self.server.route_request(request)
        if self.server.is_stalled:
            self.server.stopped.wait()
            return
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *args):
        pass


class StripeServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.intents = {}
        self.intent_ids_by_key = {}
        self.refunds = []
        self.next_refund_status = "succeeded"
        # While set, requests take effect but get no response.
        self.is_stalled = False
        self.stopped = threading.Event()
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def stop(self):
        self.stopped.set()
        self.shutdown()
        self.server_close()

    def approve_card(self, intent_id):
        self.intents[intent_id].update(status="succeeded", last_payment_error=None)

    def decline_card(self, intent_id):
        error = {"type": "card_error", "code": "card_declined"}
        self.intents[intent_id].update(last_payment_error=error)

    def route_request(self, request):
        match request.method, request.path.removeprefix("/v1/").split("/"):
            case "POST", ["payment_intents"]:
                return self.create_intent(request)
            case "GET", ["payment_intents", intent_id] if intent_id in self.intents:
                return 200, self.intents[intent_id]
            case "POST", ["payment_intents", intent_id, "cancel"]:
                return self.cancel_intent(intent_id, request.params["cancellation_reason"])
            case "GET", ["refunds"]:
                refunds = self.list_refunds(request.params["payment_intent"])
                return 200, {"object": "list", "data": refunds, "has_more": False}
            case "POST", ["refunds"]:
                return self.create_refund(request.params["payment_intent"])
        return build_error(404, "resource_missing")

    def create_intent(self, request):
        key = request.headers["Idempotency-Key"]
        intent_id = self.intent_ids_by_key.setdefault(key, f"pi_{len(self.intents)}")
        new_intent = {
            "object": "payment_intent",
            "id": intent_id,
            "amount": int(request.params["amount"]),
            "client_secret": f"{intent_id}_secret",
            "status": "requires_payment_method",
            "cancellation_reason": None,
            "last_payment_error": None,
        }
        return 200, self.intents.setdefault(intent_id, new_intent)

    def cancel_intent(self, intent_id, reason):
        intent = self.intents[intent_id]
        if intent["status"] in ("succeeded", "canceled", "processing"):
            return build_error(400, "payment_intent_unexpected_state")
        intent.update(status="canceled", cancellation_reason=reason, last_payment_error=None)
        return 200, intent

    def list_refunds(self, intent_id):
        return [refund for refund in self.refunds if refund["payment_intent"] == intent_id]

    def sum_refunds(self, intent_id):
        refunds = self.list_refunds(intent_id)
        return sum(refund["amount"] for refund in refunds if refund["status"] != "failed")

    def create_refund(self, intent_id, amount=None):
        remaining_amount = self.intents[intent_id]["amount"] - self.sum_refunds(intent_id)
        if remaining_amount == 0:
            return build_error(400, "charge_already_refunded")
        refund = {
            "object": "refund",
            "id": f"re_{len(self.refunds)}",
            "payment_intent": intent_id,
            "amount": amount or remaining_amount,
            "status": self.next_refund_status,
        }
        self.refunds.append(refund)
        return 200, refund
