"""Muon for convolution filters. It converges in far fewer CPU minutes than SGD or AdamW."""

import torch
from torch import Tensor, nn

FILTER_LEARNING_RATE = 0.03
FILTER_MOMENTUM = 0.9
ADAM_LEARNING_RATE = 0.004


def orthogonalise_matrix(matrix: Tensor) -> Tensor:
    """Approximate the nearest semi-orthogonal matrix with Newton-Schulz iterations."""
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (-4.775 * gram + 2.0315 * gram @ gram) @ matrix
    return matrix


class Optimiser:
    """Updates convolution filters with Muon at a fixed norm, and the rest with AdamW.

    torch.optim.Muon accepts only matrices and computes in bfloat16, which most CPUs emulate.
    """

    def __init__(self, network: nn.Module) -> None:
        self.network = network
        self.filters = [weight for weight in network.parameters() if weight.ndim == 4]
        self.momenta = [torch.zeros_like(weight) for weight in self.filters]
        others = [weight for weight in network.parameters() if weight.ndim != 4]
        self.adam = torch.optim.AdamW(others, weight_decay=0.02)

    @torch.no_grad()
    def apply_gradients(self, learning_rate_factor: float) -> None:
        for weight, momentum in zip(self.filters, self.momenta, strict=True):
            assert weight.grad is not None
            momentum.mul_(FILTER_MOMENTUM).add_(weight.grad)
            update = orthogonalise_matrix((weight.grad + FILTER_MOMENTUM * momentum).flatten(1))
            weight.mul_(len(weight) ** 0.5 / weight.norm())
            weight.sub_(
                update.view(weight.shape), alpha=FILTER_LEARNING_RATE * learning_rate_factor
            )
        self.adam.param_groups[0]["lr"] = ADAM_LEARNING_RATE * learning_rate_factor
        self.adam.step()
        self.network.zero_grad()
